import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";

interface SectionLabelProps {
  title: string;
  action?: { label: string; "aria-label"?: string; onPress: () => void };
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2 px-1 py-2">
      <Text role="heading" variant="label" color="muted" className="shrink">
        {title}
      </Text>
      {/* The negative margins keep the 44-point target from making the header taller. */}
      {action && <Button {...action} variant="plain" size="small" className="-mx-3 -my-3.5" />}
    </View>
  );
}

export function Section({ children, ...headerProps }: SectionLabelProps & { children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionLabel {...headerProps} />
      {children}
    </View>
  );
}
