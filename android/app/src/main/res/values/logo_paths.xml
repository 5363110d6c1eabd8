<!-- The shapes of assets/logo.svg, on its 96 by 96 grid. -->
<resources>
    <string name="logo_barn" translatable="false">M48,16L76,37v39a4,4 0 0 1 -4,4H24a4,4 0 0 1 -4,-4V37z</string>
    <string name="logo_stem" translatable="false">M46,58h4v22h-4z</string>
    <string name="logo_left_leaf" translatable="false">M48,66c-11,0 -17,-6 -17,-16c11,0 17,6 17,16z</string>
    <string name="logo_right_leaf" translatable="false">M47,59c0,-13 7,-20 19,-20c0,13 -7,20 -19,20z</string>
    <!-- The barn with the sprout cut out of it, for icons of one colour. -->
    <string name="logo_silhouette" translatable="false">M48,16L76,37v39a4,4 0 0 1 -4,4H50V58.85C60.1,57.8 66,50.9 66,39C54.3,39 47.4,45.6 47,58H46.4C44,52.9 38.8,50 31,50C31,59.4 36.3,65.2 46,65.9V80H24a4,4 0 0 1 -4,-4V37z</string>
</resources>
