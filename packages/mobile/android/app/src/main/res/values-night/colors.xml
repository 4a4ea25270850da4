<resources>
    <color name="primary">#5AA7FF</color>
    <color name="background">#1C1C1E</color>
</resources>
