<resources>
    <color name="primary">#17669B</color>
</resources>
