import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import type { Auction } from '../../../domain/schemas/auction';
import { FORMAT_WORDING } from '../../../domain/wording';
import { VioletTile } from '../../components/Artwork/VioletTile';
import { ActionButton, type IconComponent } from '../../components/Button/ActionButton';
import { Banner } from '../../components/Feedback/Banner';
import { TextField } from '../../components/Input/TextField';
import { SpotlightCard } from '../../components/Layout/Card';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Layout/Screen';
import { ScreenHeader } from '../../components/Layout/ScreenHeader';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { AppText } from '../../components/Text/AppText';
import { colors } from '../../theme/tokens';
import type { ListSource } from './useListSource';

/** A fixed height makes a long list scroll inside the field. */
const styles = StyleSheet.create({ listInput: { height: 200 } });

interface SourceTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  isPending?: boolean;
  onPress(): void;
}

function SourceTile({ icon: Icon, title, subtitle, isPending = false, onPress }: SourceTileProps) {
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-busy={isPending}
      accessibilityHint={subtitle}
      disabled={isPending}
      onPress={() => onPress()}
      className="flex-1 active:opacity-70"
    >
      <SpotlightCard className="grow gap-3 p-4">
        <VioletTile size={48}>
          {isPending ? (
            <ActivityIndicator color={colors.text} />
          ) : (
            <Icon size={24} color={colors.text} />
          )}
        </VioletTile>
        <View className="gap-0.5">
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" tone="textSubtle">
            {subtitle}
          </AppText>
        </View>
      </SpotlightCard>
    </Pressable>
  );
}

export function SourceStep({ auction, source }: { auction: Auction; source: ListSource }) {
  const { lotNoun } = FORMAT_WORDING[auction.format];
  const [isClearing, setIsClearing] = useState(false);
  return (
    <Screen>
      <ScreenHeader
        title={`Import ${lotNoun}s`}
        subtitle={auction.name}
        actions={
          source.hasText && (
            <ActionButton
              label="Clear"
              variant="link"
              size="compact"
              onPress={() => setIsClearing(true)}
            />
          )
        }
      />
      <ScreenBody>
        {source.failureMessage !== null && (
          <Banner icon={CircleAlert} tone="danger" title={source.failureMessage} />
        )}
        <View className="flex-row gap-3">
          <SourceTile
            icon={ClipboardPaste}
            title={source.hasText ? 'Paste more' : 'Paste a list'}
            subtitle={
              source.hasText ? 'Adds to the list below' : 'From a chat, a note or a spreadsheet'
            }
            onPress={source.pasteList}
          />
          <SourceTile
            icon={FileSpreadsheet}
            title="Choose a file"
            subtitle="Excel, CSV or TSV, up to 5 MB"
            isPending={source.isReadingFile}
            onPress={source.pickFile}
          />
        </View>
        <TextField
          control={source.control}
          name="text"
          label={`Or type one ${lotNoun} a line`}
          placeholder={'Name\nName - Role\nName - Role - Base price'}
          hint="You check the list before anything is saved. Only names, roles and base prices are kept."
          multiline
          autoCorrect={false}
          autoCapitalize="words"
          style={styles.listInput}
        />
      </ScreenBody>
      <ScreenFooter>
        <ActionButton
          label={source.hasText ? 'Check list' : 'Add a list to continue'}
          isDisabled={!source.hasText}
          onPress={source.previewText}
        />
      </ScreenFooter>
      {isClearing && (
        <ConfirmSheet
          title="Clear the list?"
          message="The text that you typed or pasted will be removed."
          confirmLabel="Clear list"
          isDestructive
          onConfirm={() => {
            source.clearText();
            setIsClearing(false);
          }}
          onClose={() => setIsClearing(false)}
        />
      )}
    </Screen>
  );
}
