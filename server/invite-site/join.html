<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <!-- The fragment holds the invite's secret, so the page may load and send nothing. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'"
    />
    <title>Startklar</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          1.0625rem/1.5 system-ui,
          sans-serif;
      }
      main {
        max-width: 32rem;
        margin: 2rem auto;
        padding: 0 1rem;
      }
      h1 {
        line-height: 1.2;
      }
      a {
        display: block;
        padding: 0.875rem 1rem;
        border-radius: 0.75rem;
        background: #4a50bd;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      html[lang="de"] [lang="en"],
      html[lang="en"] [lang="de"] {
        display: none;
      }
    </style>
  </head>
  <body>
    <main>
      <section lang="de">
        <h1>Du bist in eine Familie eingeladen</h1>
        <ol>
          <li>Installiere Startklar aus dem App Store oder von Google Play.</li>
          <li>Komm auf dem Handy hierher zurück und öffne die Einladung.</li>
        </ol>
        <a href="startklar://join">In Startklar öffnen</a>
        <p>
          Du kannst den Link auch in der App unter „Familie“, „Einladung
          scannen“ einfügen. Er gilt einmal und 24 Stunden lang.
        </p>
      </section>
      <section lang="en">
        <h1>You're invited to a family</h1>
        <ol>
          <li>Install Startklar from the App Store or Google Play.</li>
          <li>Come back here on your phone and open the invite.</li>
        </ol>
        <a href="startklar://join">Open in Startklar</a>
        <p>
          You can also paste the link in the app, under “Family”, “Scan an
          invite”. It works once, for 24 hours.
        </p>
      </section>
    </main>
    <script>
      document.documentElement.lang = navigator.language.startsWith("de")
        ? "de"
        : "en";
      for (const link of document.links) {
        link.href = `startklar://join${location.hash}`;
      }
    </script>
  </body>
</html>
