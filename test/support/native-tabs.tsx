import { createContext, use, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { TabsHostProps, TabsScreenProps } from "react-native-screens";

const HostContext = createContext<TabsHostProps | null>(null);

function TabsHost(props: TabsHostProps): ReactNode {
  return <HostContext value={props}>{props.children}</HostContext>;
}

function TabsScreen({ screenKey, title, children }: TabsScreenProps): ReactNode {
  const { navStateRequest, onTabSelected } = use(HostContext)!;
  const isSelected = navStateRequest.selectedScreenKey === screenKey;
  const nativeEvent = {
    selectedScreenKey: screenKey,
    provenance: navStateRequest.baseProvenance + 1,
    actionOrigin: "user",
  };
  return (
    <>
      <Pressable
        role="tab"
        aria-label={title}
        aria-selected={isSelected}
        onPress={() => onTabSelected?.({ nativeEvent } as never)}
      />
      <View aria-hidden={!isSelected}>{children}</View>
    </>
  );
}

/**
 * Replaces the system tab bar, which has no elements in Jest. Each tab has the role "tab" and its title as name.
 * As on the phone, every tab stays mounted and only the selected one is visible.
 */
export const NativeTabsMock = { Host: TabsHost, Screen: TabsScreen };
