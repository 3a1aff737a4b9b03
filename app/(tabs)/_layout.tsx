import { NativeTabs } from "expo-router/native-tabs";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useThemeColor } from "@/components/ui/theme";

const TABS = [
  { name: "index", label: "Journal", sf: "book.fill", md: "menu_book" },
  { name: "trends", label: "Trends", sf: "chart.bar.fill", md: "bar_chart" },
  { name: "wishlist", label: "Wishlist", sf: "sparkles", md: "auto_awesome" },
] as const;

export default function TabLayout(): ReactNode {
  const cardColor = useThemeColor("card");
  return (
    <NativeTabs
      tintColor={useThemeColor("primary")}
      indicatorColor={useThemeColor("primary-tint")}
      backgroundColor={Platform.OS === "android" ? cardColor : undefined}
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ name, label, sf, md }) => (
        // On iOS the tab's safe area includes the tab bar, and `useBottomPadding` already applies it.
        <NativeTabs.Trigger key={name} name={name} disableAutomaticContentInsets={Platform.OS === "ios"}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
