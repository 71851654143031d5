<!DOCTYPE html>
<title>Signing in</title>
<script>
  window.opener.postMessage(location.search, location.origin);
</script>
