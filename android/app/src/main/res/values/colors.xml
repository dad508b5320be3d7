<resources>
    <color name="accent">#54AFFF</color>
    <color name="bootsplash_background">#000000</color>
</resources>
