export const SIGN_IN_PAGE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Development identity provider</title>
  <style>
    :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
    main { max-width: 22rem; margin: 12vh auto; padding: 0 16px; }
    h1 { font-size: 1.5rem; line-height: 1.25; }
    label { display: block; margin: 24px 0 8px; font-weight: 600; }
    input, button { box-sizing: border-box; width: 100%; padding: 12px; border-radius: 8px; font: inherit; }
    input { border: 1px solid gray; }
    button { margin-top: 16px; border: 0; background: #0F766E; color: white; font-weight: 600; }
  </style>
</head>
<body>
  <main>
    <h1>Development identity provider</h1>
    <p>This page stands in for your employer’s. It accepts any address, with no password.</p>
    <form method="post">
      <label for="email">E-mail address</label>
      <input id="email" name="email" type="email" autocomplete="username" required autofocus>
      <button>Sign in</button>
    </form>
  </main>
</body>
</html>`;
