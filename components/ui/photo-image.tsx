import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { mergeClassNames } from "@/components/ui/theme";
import { getThumbnailFileName } from "@/domain/photo";
import { useAdapters } from "@/hooks/use-adapters";

interface ImageFrameProps {
  uri: string;
  /** Must give the image a size. */
  className?: string;
  contentFit?: "cover" | "contain";
  /** Omit when the control that contains the image has the label. */
  label?: string;
  /** Shown below the icon when the image fails to load. */
  failureText?: string;
  /** False decodes every pixel instead of the view's size, so that the image stays sharp when zoomed. */
  allowDownscaling?: boolean;
}

/** An image with a placeholder for a failed load. */
export function ImageFrame({
  uri,
  contentFit = "cover",
  label,
  failureText,
  allowDownscaling,
  className,
}: ImageFrameProps): ReactNode {
  // Keyed by URI, because a recycled list cell keeps its state.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View
      className={mergeClassNames(
        "items-center justify-center gap-1 overflow-hidden",
        contentFit === "cover" && "bg-fill",
        className,
      )}
    >
      {failedUri === uri ? (
        <>
          <Icon name="photo" size={28} color="muted" />
          {failureText !== undefined && (
            <Text variant="subhead" color="muted" className="px-4 text-center">
              {failureText}
            </Text>
          )}
        </>
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          // The default disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={allowDownscaling}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ""}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface PhotoImageProps extends Omit<ImageFrameProps, "uri" | "failureText" | "allowDownscaling"> {
  fileName: string;
  resolution?: "thumbnail" | "full";
}

/** A stored photo. Lists use the thumbnail, which is the default. */
export function PhotoImage({ fileName, resolution = "thumbnail", ...frameProps }: PhotoImageProps): ReactNode {
  const { photoStorage } = useAdapters();
  const isFullSize = resolution === "full";
  return (
    <ImageFrame
      uri={photoStorage.getUri(isFullSize ? fileName : getThumbnailFileName(fileName))}
      failureText={isFullSize ? "This photo is no longer on this phone." : undefined}
      allowDownscaling={!isFullSize}
      {...frameProps}
    />
  );
}
