<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Farwatch preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100vh;
        margin: 0;
        background: light-dark(#e7e3dd, #05070a);
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 96vh);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 0 0 8px #1f2937;
      }
      form {
        display: grid;
        gap: 16px;
        width: 220px;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      label {
        display: grid;
        gap: 4px;
      }
      select {
        padding: 8px;
        border-radius: 8px;
        font: inherit;
      }
      @media (max-width: 700px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
        form {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Farwatch"></iframe>
    <!-- Each control's name is a key of services/simulatedDevice.ts. -->
    <form>
      <h1>Simulated phone</h1>
      <label>
        Position
        <select name="device.position">
          <option value="-1.2864,36.8172">Nairobi</option>
          <option value="51.5074,-0.1278">London</option>
          <option value="6.4541,3.3947">Lagos</option>
          <option value="-4.3276,15.3136">Kinshasa</option>
          <option value="35.6895,139.6917">Tokyo</option>
          <option value="30,-40">At sea</option>
          <option value="none">No fix</option>
        </select>
      </label>
      <label>
        Location permission
        <select name="device.locationPermission">
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
      <label>
        Notification permission
        <select name="device.notificationPermission">
          <option value="undetermined">Not asked</option>
          <option value="granted">Allowed</option>
          <option value="denied">Denied</option>
        </select>
      </label>
    </form>
    <script>
      const frame = document.querySelector('iframe');
      frame.src = `app.html${location.search}`;

      function showStoredValues() {
        for (const select of document.querySelectorAll('select')) {
          select.value = localStorage.getItem(select.name) ?? select.options[0].value;
        }
      }
      showStoredValues();
      addEventListener('storage', showStoredValues);

      addEventListener('change', ({ target }) => {
        localStorage.setItem(target.name, target.value);
        // The app takes this as a return to the foreground.
        frame.contentDocument.dispatchEvent(new Event('visibilitychange'));
      });
    </script>
  </body>
</html>
