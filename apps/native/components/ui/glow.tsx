import { useId, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";

/** Centres a warm glow of diameter `size` behind its children. */
export function Glow({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const id = useId();
  return (
    <View className="items-center justify-center">
      <View aria-hidden className="absolute" style={{ pointerEvents: "none" }}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={id}>
              <Stop offset="0" stopColor="#ff8a3d" stopOpacity={0.4} />
              <Stop offset="0.5" stopColor="#ff8a3d" stopOpacity={0.12} />
              <Stop offset="1" stopColor="#ff8a3d" stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50" cy="50" r="50" fill={`url(#${id})`} />
        </Svg>
      </View>
      <View>{children}</View>
    </View>
  );
}
