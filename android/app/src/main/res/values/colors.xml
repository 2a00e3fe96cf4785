<?xml version="1.0" encoding="utf-8"?>
<!-- These equal the colors of the same name in helpers/theme.ts. -->
<resources>
  <color name="accent">#FFB224</color>
  <color name="background">#0B0C0E</color>
</resources>
