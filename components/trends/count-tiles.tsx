import { router } from "expo-router";
import type { ReactNode } from "react";
import { CountTile, StatTileRow } from "@/components/trends/stat-tile";

interface CountTilesProps {
  recordCount: number;
  polishCount: number;
  salonCount: number;
}

export function CountTiles({ recordCount, polishCount, salonCount }: CountTilesProps): ReactNode {
  return (
    <StatTileRow>
      <CountTile count={recordCount} singular="Manicure" />
      <CountTile count={polishCount} singular="Color" onPress={() => router.navigate("/polishes")} />
      <CountTile count={salonCount} singular="Salon" />
    </StatTileRow>
  );
}
