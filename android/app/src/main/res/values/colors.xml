<!-- The same values as in domain/palette.ts. -->
<resources>
    <color name="background">#07020D</color>
    <color name="action_light">#A463FF</color>
    <color name="action_deep">#4A14A3</color>
    <color name="action_text">#BE92FF</color>
    <color name="highlight">#FFB444</color>
</resources>
