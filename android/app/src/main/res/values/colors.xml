<resources>
  <color name="charcoal">#111216</color>
  <color name="cobalt">#274DD3</color>
</resources>
