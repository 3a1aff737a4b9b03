import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadSettings } from "@/services/settings";

const locale = { languageTag: "de-DE", regionCode: "DE", currencyCode: "EUR", decimalSeparator: "," };

async function loadStoredText(text: string) {
  await AsyncStorage.setItem("settings", text);
  return loadSettings({ locale });
}

test.each(['{"defaultCurrency":"JP', "\0\0\0", "null", "[]", "7"])(
  "the stored text %j gives the defaults",
  async (text) => {
    expect(await loadStoredText(text)).toEqual({ defaultCurrency: "EUR", reminderDelayDays: 14, lastBackupAt: null });
  },
);

test("an invalid setting does not reset the others", async () => {
  expect(await loadStoredText('{"defaultCurrency":"JPY","reminderDelayDays":0}')).toEqual({
    defaultCurrency: "JPY",
    reminderDelayDays: 14,
    lastBackupAt: null,
  });
});
