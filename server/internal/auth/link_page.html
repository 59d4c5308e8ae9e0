<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="dark" />
    <title>Sign in to Faxroom</title>
    <style>
      body {
        display: grid;
        min-height: 100dvh;
        margin: 0;
        place-items: center;
        background: #000;
        color: #dcdcdc;
        font:
          1rem/1.4 Roboto,
          system-ui,
          sans-serif;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 1rem;
      }
      h1 {
        margin: 0;
        color: #e5483f;
        font:
          bold 2.75rem/1.25 'Playfair Display',
          Georgia,
          serif;
      }
      a {
        display: block;
        margin: 2rem 0;
        padding: 0.875rem;
        border-radius: 6px;
        background: #b12020;
        color: #fff;
        font:
          600 1.25rem 'EB Garamond',
          Georgia,
          serif;
        text-decoration: none;
      }
      a:active {
        opacity: 0.7;
      }
      small {
        color: #a3a3a3;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Faxroom</h1>
      <p>You're one tap from signing in.</p>
      <a href="faxroom://sign-in?token={{.}}">Open Faxroom</a>
      <small
        >Is Faxroom on another device? Type the 8-digit code from the e-mail into the app.</small
      >
    </main>
  </body>
</html>
