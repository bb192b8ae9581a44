<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width" />
  <title>$title</title>
  <style>
    body {
      font: 16px/1.5 system-ui;
      max-width: 26rem;
      margin: 2rem auto;
      padding: 0 1rem;
      overflow-wrap: anywhere;
    }
    label {
      display: block;
      margin: 0.75rem 0;
    }
    button,
    input {
      font: inherit;
      padding: 0.6rem 1rem;
    }
  </style>
  <h1>$title</h1>
  <p>Development stand-in. Weekvoice asks for access to this account.</p>
  <form method="post">
    <label>
      Account
      <input name="account" value="$account" pattern="[\w\-]+" required />
    </label>
    $scope_inputs
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</html>
