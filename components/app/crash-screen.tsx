import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import { FailureView } from "@/components/app/failure-view";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <FailureView
      title="Something went wrong"
      message="Everything you saved is still here."
      onRetry={() => void retry()}
    />
  );
}
