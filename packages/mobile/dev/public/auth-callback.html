<!doctype html>
<!-- The OAuth redirect target. The sign-in fake reads the authorization code from its URL. -->
<title>Esquina</title>
