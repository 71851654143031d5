<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local sign-in</title>
    <style>
      body {
        max-width: 360px;
        margin: 15vh auto;
        padding: 0 24px;
        font: 16px/1.5 system-ui, sans-serif;
        color: #2a2a2a;
      }
      p {
        color: #66666c;
      }
      form {
        display: grid;
        gap: 12px;
      }
      input,
      button {
        height: 52px;
        padding: 0 16px;
        border: 0;
        border-radius: 12px;
        background: #f5f5f5;
        color: inherit;
        font: inherit;
      }
      button {
        border-radius: 26px;
        font-weight: 600;
      }
      button[value='continue'] {
        background: #2a2a2a;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <h1>Local sign-in</h1>
    <p>This page stands in for Google during development. Any address works.</p>
    <form method="post">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" required autofocus />
      <button name="action" value="continue">Continue</button>
      <button name="action" value="cancel" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
