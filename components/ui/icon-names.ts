import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { SFSymbol } from "expo-symbols";
import type { ColorToken } from "@/components/ui/theme";

/** Each icon's SF Symbol (available in iOS 16) and Material glyph. */
export const ICON_GLYPHS = {
  add: ["plus", "plus"],
  "arrow-down": ["arrow.down", "arrow-down"],
  "arrow-left": ["arrow.left", "arrow-left"],
  "arrow-right": ["arrow.right", "arrow-right"],
  "arrow-up": ["arrow.up", "arrow-up"],
  backup: ["square.and.arrow.down", "tray-arrow-down"],
  bell: ["bell", "bell-outline"],
  "bell-off": ["bell.slash", "bell-off-outline"],
  calendar: ["calendar", "calendar-month-outline"],
  camera: ["camera.fill", "camera"],
  check: ["checkmark", "check"],
  "check-circle": ["checkmark.circle", "check-circle-outline"],
  "chevron-down": ["chevron.down", "chevron-down"],
  "chevron-left": ["chevron.left", "chevron-left"],
  "chevron-right": ["chevron.right", "chevron-right"],
  clear: ["xmark.circle.fill", "close-circle"],
  clock: ["clock", "clock-outline"],
  close: ["xmark", "close"],
  copy: ["square.on.square", "content-copy"],
  currency: ["banknote", "cash"],
  delete: ["trash", "trash-can-outline"],
  "drag-handle": ["line.3.horizontal", "drag-horizontal-variant"],
  edit: ["square.and.pencil", "square-edit-outline"],
  expand: ["arrow.up.left.and.arrow.down.right", "arrow-expand-all"],
  "external-link": ["arrow.up.right", "arrow-top-right"],
  eyedropper: ["eyedropper", "eyedropper"],
  folder: ["folder", "folder-outline"],
  hand: ["hand.raised", "hand-back-right-outline"],
  heart: ["heart", "heart-outline"],
  "heart-filled": ["heart.fill", "heart"],
  history: ["clock.arrow.circlepath", "history"],
  info: ["info.circle", "information-outline"],
  lock: ["lock", "lock-outline"],
  merge: ["arrow.triangle.merge", "call-merge"],
  minus: ["minus", "minus"],
  mirror: ["arrow.left.arrow.right", "swap-horizontal"],
  more: ["ellipsis", "dots-horizontal"],
  palette: ["paintpalette", "palette-outline"],
  photo: ["photo", "image-outline"],
  photos: ["photo.on.rectangle.angled", "image-multiple"],
  pin: ["pin", "pin-outline"],
  "pin-filled": ["pin.fill", "pin"],
  repeat: ["repeat", "repeat"],
  restore: ["arrow.counterclockwise", "backup-restore"],
  salon: ["building.2", "storefront-outline"],
  search: ["magnifyingglass", "magnify"],
  settings: ["gearshape", "cog-outline"],
  sparkles: ["sparkles", "creation"],
  star: ["star.fill", "star"],
  tag: ["tag", "tag-outline"],
  warning: ["exclamationmark.triangle", "alert-outline"],
  "zoom-in": ["plus.magnifyingglass", "magnify-plus-outline"],
  "zoom-out": ["minus.magnifyingglass", "magnify-minus-outline"],
} as const satisfies Record<string, [SFSymbol, keyof typeof MaterialCommunityIcons.glyphMap]>;

export type IconName = keyof typeof ICON_GLYPHS;

/** An icon is decorative: the control that contains it has the label. */
export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}
