import { SIGNATURE_BOX } from "@practicum-logbook/domain";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors } from "@/theme";

const { width: BOX_WIDTH, height: BOX_HEIGHT } = SIGNATURE_BOX;

/** A drawn signature, from its SVG path. `strokeWidth` is in the units of the path. */
export function Signature({ path, label, width = 150, strokeWidth = 5 }) {
  return (
    <View accessible role="img" aria-label={label} style={{ width, aspectRatio: BOX_WIDTH / BOX_HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX_WIDTH} ${BOX_HEIGHT}`}>
        <Path
          d={path}
          fill="none"
          stroke={colors.text}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
