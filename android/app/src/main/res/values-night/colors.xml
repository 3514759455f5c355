<resources>
    <color name="primary">#BFC1FF</color>
    <color name="background">#131317</color>
    <color name="card">#1F1F24</color>
    <color name="text">#E4E1E7</color>
    <color name="secondary_text">#ACAAB6</color>
</resources>
