import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { encode } from "uqr";

interface QrCodeProps {
  text: string;
  size: number;
}

/** One unit square for each dark module. A single path leaves no seams between them. */
function buildModulePath(modules: boolean[][]): string {
  return modules
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
    )
    .join("");
}

/** Black on transparent, without the quiet zone. */
export function QrCode({ text, size }: QrCodeProps): ReactElement {
  const { data: modules } = encode(text, { ecc: "L", border: 0 });
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${modules.length} ${modules.length}`}
    >
      <Path d={buildModulePath(modules)} fill="black" />
    </Svg>
  );
}
