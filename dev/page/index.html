<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stand-ins</title>
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header><h1>Stand-ins</h1></header>
    <main>
      <section>
        <h2>Inbox</h2>
        <label>Phone number or push token <input id="recipient" placeholder="Everyone" /></label>
        <dl id="inbox"></dl>
      </section>
      <section>
        <h2>Clock</h2>
        <p>In Seoul it is <output id="now"></output>.</p>
        <form id="clock">
          <label>New Seoul time <input name="time" type="datetime-local" required /></label>
          <button>Move the clock and run what is due</button>
        </form>
        <h2>Faults</h2>
        <form id="faults"></form>
        <h2>Staff authenticator codes</h2>
        <dl id="staff"></dl>
        <h2>New website account</h2>
        <form id="account">
          <label>ID <input name="loginId" required /></label>
          <label>Password <input name="password" required /></label>
          <label>Name <input name="name" required /></label>
          <label>Mobile number <input name="phone" required /></label>
          <button>Create the account</button>
        </form>
      </section>
    </main>
    <footer role="status" id="status"></footer>
  </body>
</html>
