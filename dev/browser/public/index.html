<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Alinha preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <link rel="stylesheet" href="panel.css" />
  </head>
  <body>
    <iframe title="Alinha" src="app.html" allow="clipboard-write"></iframe>
    <main>
      <h1>Alinha preview</h1>
      <h2>Test logins (click to copy)</h2>
      <ul id="logins"></ul>
      <h2>The phone</h2>
      <label><input type="checkbox" name="offline" /> Airplane mode</label>
      <label><input type="checkbox" name="sensor" /> Biometric sensor</label>
      <label><input type="checkbox" name="largeText" /> Large text</label>
      <label
        ><input type="checkbox" name="noticesRefused" /> Refuse notices</label
      >
      <form>
        <input name="link" aria-label="Link" value="alinha://bills" />
        <button>Open link</button>
      </form>
      <h2>The carrier</h2>
      <label
        >Acts on
        <select id="company"></select
      ></label>
      <div id="controls"></div>
      <output></output>
    </main>
    <script src="preview.js"></script>
    <script type="module" src="panel.js"></script>
  </body>
</html>
