<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sheaf preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <iframe id="phone-frame" title="Sheaf" allow="clipboard-write"></iframe>

    <details id="preview-panel" class="preview">
      <summary>Preview</summary>
      <form id="preview-controls">
        <h1>Sheaf preview</h1>
        <p>These controls stand in for the phone. They are not part of the app.</p>
        <button type="button" name="loadSamples">Load sample documents</button>
        <p>The payslip's password is <code>sample-pass</code>.</p>
        <label>
          The scanner
          <select name="scanner">
            <option value="english">returns English letters</option>
            <option value="mixed">returns good, blurred and Cyrillic pages</option>
            <option value="cyrillic">returns Cyrillic letters</option>
            <option value="blurred">returns blurred pages</option>
            <option value="cancelled">is cancelled</option>
            <option value="unavailable">is unavailable</option>
            <option value="pending">never answers</option>
          </select>
        </label>
        <label>
          Pages in a scan
          <input name="pageCount" type="number" value="3" min="0" max="20" />
        </label>
        <label class="inline"><input name="lowStorage" type="checkbox" /> Storage is full</label>
        <button type="button" name="sendFiles">Send files from another app</button>
        <button type="button" name="pressBack">Press system back</button>
        <button type="button" name="deleteAllData">Delete all data</button>
      </form>
    </details>

    <dialog id="share-sheet" class="preview" aria-labelledby="share-sheet-title">
      <form method="dialog">
        <h1 id="share-sheet-title">System share sheet</h1>
        <p>On a phone, Android lists the apps that can receive these files.</p>
        <div id="shared-files"></div>
        <button>Close share sheet</button>
      </form>
    </dialog>
  </body>
</html>
