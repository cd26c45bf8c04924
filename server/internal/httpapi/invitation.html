<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Tercet invitation</title>
    <style>
      body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #0a3649; color: white; font: 16px/1.5 Inter, system-ui, sans-serif; }
      main { max-width: 360px; padding: 24px; text-align: center; }
      p { color: #b0c8d8; }
      a { display: block; margin: 24px 0; padding: 14px; border-radius: 8px; background: #e6ecef; color: #05222f; font-weight: 600; text-decoration: none; }
    </style>
  </head>
  <body>
    <main>
      <h1>Your invitation is waiting in Tercet</h1>
      <p>Sign in or sign up with the email address that was invited, then accept it on the Projects screen.</p>
      <a href="tercet://">Open Tercet</a>
      <p>Nothing happens? Open this page on a phone that has the Tercet app.</p>
    </main>
  </body>
</html>
