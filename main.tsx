import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createExpoAdapters } from "@/adapters/expo/create-expo-adapters";
import { AppRoot } from "@/components/app/app-root";

const adapters = createExpoAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
