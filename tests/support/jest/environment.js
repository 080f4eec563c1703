const { TestEnvironment } = require('jest-environment-node');

/** The engines load outside the sandbox, so `instanceof` must accept their typed arrays. */
module.exports = class EngineEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { Float32Array, Int32Array, Uint8ClampedArray });
  }
};
