<!doctype html>
<html lang="en">
  <title>Workbench</title>
  <div id="root"></div>
  <script type="module" src="./main.tsx"></script>
</html>
