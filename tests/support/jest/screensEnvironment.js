const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const EngineEnvironment = require('./environment');

const canvasKit = initializeCanvasKit();

/** Resolves packages as Metro does, and provides the CanvasKit that Skia's mock runs on. */
module.exports = class ScreensEnvironment extends EngineEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKit;
  }
};
