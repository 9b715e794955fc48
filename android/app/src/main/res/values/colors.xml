<resources>
    <color name="ground">#08151F</color>
    <color name="accent">#F0C27F</color>
</resources>
