import { Button, FieldGroup, Host, Picker, Row, Spacer, Switch, Text, type SwitchProps } from "@expo/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { CITIES } from "@/content/cities";
import { useServices } from "@/services/ServicesContext";
import { colors } from "@/ui/theme";
import { useSettings } from "../hooks/useSettings";
import type { Preferences } from "../settingsActions";

function Footnote({ children }: { children: string }): ReactElement {
  return <Text textStyle={{ fontSize: 13, color: colors.textSecondary }}>{children}</Text>;
}

/** The platform's own form: SwiftUI on iOS and Jetpack Compose on Android. */
export function SettingsForm({
  onChange,
}: {
  onChange: (changes: Partial<Preferences>) => void;
}): ReactElement {
  const { cityId, showCard, sound } = useSettings();
  const { group, linkRow, createSwitchModifiers } = useServices().formModifiers;
  const bindLabel = (label: string): Pick<SwitchProps, "label" | "modifiers"> => ({
    label,
    modifiers: createSwitchModifiers(label),
  });
  return (
    <Host style={{ flex: 1 }} colorScheme="light" seedColor={colors.link}>
      <FieldGroup modifiers={group} style={{ backgroundColor: colors.background }}>
        <FieldGroup.Section title="空">
          <Row alignment="center" spacing={16}>
            <Text>都市</Text>
            <Spacer flexible />
            <Picker selectedValue={cityId} onValueChange={(value) => onChange({ cityId: value })}>
              {CITIES.map(({ id, nameJa }) => (
                <Picker.Item key={id} value={id} label={nameJa} />
              ))}
            </Picker>
          </Row>
          <FieldGroup.SectionFooter>
            <Footnote>日の出や月の出の時刻と、いまの空に使います。位置情報は使いません。</Footnote>
          </FieldGroup.SectionFooter>
        </FieldGroup.Section>
        <FieldGroup.Section title="札と音">
          <Switch
            {...bindLabel("海の札を表示")}
            value={showCard}
            onValueChange={(value) => onChange({ showCard: value })}
          />
          <Switch
            {...bindLabel("音を鳴らす")}
            value={sound}
            onValueChange={(value) => onChange({ sound: value })}
          />
          <FieldGroup.SectionFooter>
            <Footnote>札をかくしても、これまでの記録は残ります。マナーモードでは音は鳴りません。</Footnote>
          </FieldGroup.SectionFooter>
        </FieldGroup.Section>
        <FieldGroup.Section title="潮月ごよみ">
          <Button
            variant="text"
            modifiers={linkRow}
            label="このアプリについて"
            onPress={() => router.navigate("/about")}
          />
          <Button
            variant="text"
            modifiers={linkRow}
            label="ライセンス"
            onPress={() => router.navigate("/licenses")}
          />
        </FieldGroup.Section>
      </FieldGroup>
    </Host>
  );
}
