<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>Nearhaven preview</title>
    <style>
      body {
        display: flex;
        gap: 32px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        background: #cbd5e1;
        color: #0f172a;
        font:
          15px system-ui,
          sans-serif;
      }
      iframe {
        flex: none;
        width: 390px;
        height: 844px;
        border: 10px solid #0f172a;
        border-radius: 48px;
      }
      label {
        display: grid;
        gap: 4px;
        margin-bottom: 16px;
      }
      select {
        padding: 8px;
        font: inherit;
      }
      aside {
        width: 200px;
      }
    </style>
  </head>
  <body>
    <iframe id="phone" title="Nearhaven" src="/"></iframe>
    <aside>
      <label
        >Screen
        <select id="size">
          <option value="390x844">390 × 844</option>
          <option value="320x568">320 × 568</option>
        </select>
      </label>
      <label
        >Text size
        <select id="fontScale">
          <option value="1">100%</option>
          <option value="1.5">150%</option>
          <option value="2">200%</option>
        </select>
      </label>
      <p>
        Theme, language and network status follow the browser. Calls, shares and links are logged to
        its console.
      </p>
    </aside>
    <script type="module">
      const phone = document.getElementById('phone');
      document.getElementById('size').addEventListener('change', event => {
        const [width, height] = event.target.value.split('x');
        Object.assign(phone.style, { width: `${width}px`, height: `${height}px` });
      });
      document.getElementById('fontScale').addEventListener('change', event => {
        phone.contentWindow.previewControls.setFontScale(Number(event.target.value));
      });
    </script>
  </body>
</html>
