<resources>
    <color name="background">#000000</color>
    <!-- react-native-notifications tints its icon with the colour of this name. -->
    <color name="colorAccent">#B12020</color>
</resources>
