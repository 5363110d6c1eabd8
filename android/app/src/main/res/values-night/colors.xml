<resources>
    <color name="background">#101612</color>
    <color name="primary">#86D3A2</color>
</resources>
