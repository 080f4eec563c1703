html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}
/* A phone's text fields have no focus ring, and its scroll bars take no space. */
body * {
  scrollbar-width: none;
}
:is(input, textarea):not(.preview *) {
  outline: none;
}
#phone-frame,
#preview-panel {
  display: none;
}

.preview {
  color: #e4e4e7;
  color-scheme: dark;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
.preview form {
  display: grid;
  gap: 12px;
  padding: 20px;
  background: #27272a;
}
.preview :is(h1, p) {
  margin: 0;
}
.preview h1 {
  font-size: 17px;
}
.preview p {
  color: #b4b4bd;
}
.preview code {
  white-space: nowrap;
}
.preview label,
#shared-files {
  display: grid;
  gap: 4px;
}
.preview label.inline {
  display: flex;
  align-items: center;
}
.preview :is(button, select, [type='number']) {
  box-sizing: border-box;
  width: 100%;
  height: 40px;
  padding: 0 10px;
  border: 1px solid #5b5b66;
  border-radius: 8px;
  background: #3f3f46;
  color: inherit;
  font: inherit;
}
.preview button:hover {
  background: #52525b;
}

#share-sheet {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 0;
  border: 0;
  border-radius: 20px 20px 0 0;
}

/* A phone-sized window: the panel opens from a tab on the right edge. */
[data-layout='phone'] #preview-panel {
  display: block;
  position: fixed;
  top: 12%;
  right: 0;
  z-index: 10000;
  max-width: 300px;
  max-height: 85%;
  overflow: auto;
  border-radius: 8px 0 0 8px;
  background: #27272a;
}
[data-layout='phone'] #preview-panel summary {
  display: block;
  padding: 12px 20px;
  cursor: pointer;
}
[data-layout='phone'] #preview-panel:not([open]) summary {
  padding: 8px 0;
  font-size: 10px;
  writing-mode: vertical-rl;
}

/* A desktop window: the phone frame, with the panel beside it. */
[data-layout='desktop'] {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #18181b;
}
[data-layout='desktop'] :is(#root, summary) {
  display: none;
}
[data-layout='desktop'] #phone-frame {
  display: block;
  width: 412px;
  height: min(915px, 100vh - 48px);
  border: 8px solid #3f3f46;
  border-radius: 28px;
  background: white;
}
[data-layout='desktop'] #preview-panel {
  display: block;
  width: 300px;
  max-height: 100vh;
  overflow: auto;
  border-radius: 16px;
}
