@import "tailwindcss";
@import "uniwind";
@import "heroui-native/styles";

@source not "./dev";

/* HeroUI declares the colour variables. Their values are in theme/palette.ts. */
@theme {
  --font-normal: "Raleway_500Medium";
  --font-medium: "Raleway_500Medium";
  --font-semibold: "Raleway_600SemiBold";
  --font-bold: "Raleway_700Bold";
  --font-extrabold: "Raleway_800ExtraBold";

  --radius-hero: 32px;
  --radius-card: 28px;
  --radius-button: 22px;
  --radius-input: 18px;
  --radius-tile: 14px;
}
