import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { NailSwatch } from "@/components/ui/nail-swatch";
import { Text } from "@/components/ui/text";
import { mergeClassNames, useIsLargeText } from "@/components/ui/theme";

interface ShadeCardProps {
  hex: string;
  title: string;
  subtitle: string;
  /** Shown below the text. */
  children: ReactNode;
}

/** A large swatch on a tint of its own color, beside its name. */
export function ShadeCard({ hex, title, subtitle, children }: ShadeCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Card className={mergeClassNames("gap-4 p-3", !isLargeText && "flex-row items-center")}>
      <View className="items-center justify-center overflow-hidden rounded-xl border-continuous bg-background px-6 py-3.5">
        <View className="absolute inset-0 opacity-20" style={{ backgroundColor: hex }} />
        <NailSwatch fill={hex} height={76} />
      </View>
      <View className={isLargeText ? "items-start gap-2" : "flex-1 items-start gap-2"}>
        <View className="max-w-full">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="subhead" color="muted">
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
