<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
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
      /* Visible while Metro builds the bundle. */
      #root:empty::before {
        content: 'Starting Bonfolio… The first build can take a minute.';
        margin: auto;
        padding: 32px;
        font: 15px/1.5 sans-serif;
        text-align: center;
        color: #56627d;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
