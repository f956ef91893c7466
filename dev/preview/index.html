<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Wakelore preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe
      id="phone"
      title="Phone"
      src="./phone.html"
      allow="autoplay"
    ></iframe>
    <aside>
      <h1>Wakelore preview</h1>
      <p id="status"></p>
      <div id="controls"></div>
    </aside>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
