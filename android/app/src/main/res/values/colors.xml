<resources>
    <color name="primary">#4D51BE</color>
    <color name="background">#F6F2F9</color>
    <color name="card">#FFFFFF</color>
    <color name="text">#1B1B20</color>
    <color name="secondary_text">#5E5D68</color>

    <color name="ringing_background">#BFC1FF</color>
    <color name="ringing_overlay">#4DFFFFFF</color>
    <color name="ringing_ripple">#66808080</color>
</resources>
