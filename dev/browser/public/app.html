<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Alinha</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      .system {
        position: fixed;
        z-index: 99999;
        box-sizing: border-box;
        width: calc(100% - 16px);
        max-width: none;
        margin: auto 8px 8px;
        padding: 16px;
        border: 0;
        border-radius: 16px;
        background: #1f2933;
        color: white;
        font: 14px system-ui;
      }
      .system.notice {
        inset: 8px 8px auto;
        margin: 0;
        text-align: left;
      }
      .system button,
      .system a {
        display: block;
        width: 100%;
        margin-top: 8px;
        padding: 14px 0;
        border: 0;
        border-radius: 10px;
        background: #3e4c59;
        color: white;
        font: inherit;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="preview.js"></script>
    <script src="dev/browser/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
