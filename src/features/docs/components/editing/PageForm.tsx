import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageCreateSchema } from '../../../../api/generated/schemas.gen';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { InlineError } from '../../../../components/InlineError';
import { Screen } from '../../../../components/Screen';
import { useIsStorageFull } from '../../../../sync';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, spacing, useTheme } from '../../../../theme';
import { countCodePoints } from '../../../../utils/text';
import { useReadImageDataUrl } from '../../../attachments/hooks/useReadImageDataUrl';
import type { EditorHandle, ToolbarState } from '../../editor/editorProtocol';
import RichTextEditor from '../../editor/RichTextEditor';
import { usePageDraft, usePageDraftCollection } from '../../hooks/usePageDrafts';
import { usePageNavigation } from '../../hooks/usePageNavigation';
import { useSaveDraft } from '../../hooks/useSaveDraft';
import type { SpaceTree } from '../../hooks/useSpaceTree';
import { IMAGE_UPLOAD_MUTATION_KEY } from '../../queryKeys';
import type { PageDraft } from '../../services/pageDrafts';
import { BreadcrumbBar } from '../BreadcrumbBar';
import { FormatToolbar } from './FormatToolbar';

const MAX_TITLE_LENGTH = PageCreateSchema.properties.title.maxLength;

const WEB_VIEW_PROPS = {
  style: { flex: 1 },
  // The editor scrolls inside a WebView that the screen resizes for the keyboard and safe areas.
  scrollEnabled: false,
  contentInsetAdjustmentBehavior: 'never',
  // FormatToolbar takes the place of iOS's form navigation bar.
  hideKeyboardAccessoryView: true,
} as const;

interface PageFormProps extends SpaceTree {
  /** Read once: a version that arrives during the edit must lead to a conflict, not replace it. */
  defaultDraft: PageDraft;
}

/** Every change is stored as a draft at once, so leaving the screen never needs a confirmation. */
export function PageForm({ space, tree, defaultDraft }: PageFormProps): ReactNode {
  const { t } = useTranslation('docs');
  const colors = useTheme().contentColors;
  const { fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const { openPage } = usePageNavigation();
  const readImageDataUrl = useReadImageDataUrl(space.id);
  const isUploadingImage = useIsMutating({ mutationKey: IMAGE_UPLOAD_MUTATION_KEY }) > 0;
  const editorRef = useRef<EditorHandle>(null);
  const [toolbarState, setToolbarState] = useState<ToolbarState>();

  const [initialDraft] = useState(defaultDraft);
  const { pageId, parentId } = initialDraft;
  const storedDraft = usePageDraft(pageId);
  const { getDraft, setDraft } = usePageDraftCollection();
  const saveDraft = useSaveDraft({ space, tree });
  const draft = storedDraft ?? initialDraft;
  const title = draft.title.trim() || t('untitled');
  const isTitleTooLong = countCodePoints(title) > MAX_TITLE_LENGTH;

  function savePage() {
    // A second press can arrive while the screen slides out.
    if (!navigation.isFocused()) return;
    const hasChanges = storedDraft !== undefined || draft.version === null;
    const createdPageId = hasChanges ? saveDraft({ ...draft, title }) : null;
    navigation.goBack();
    if (createdPageId) openPage(space.id, createdPageId);
  }

  const header = (
    <BreadcrumbBar
      spaceName={space.name}
      ancestors={tree.getPath(tree.getPage(pageId)?.parentId ?? parentId)}
      leading={<IconButton icon="close" label={t('close')} onPress={() => navigation.goBack()} />}
    >
      {storedDraft && <DraftStatus />}
      <Button
        label={t('save')}
        isDisabled={isTitleTooLong || isUploadingImage}
        onPress={savePage}
      />
    </BreadcrumbBar>
  );

  return (
    <Screen header={header}>
      {isTitleTooLong && (
        <View style={styles.error}>
          <InlineError message={t('editor.titleTooLong', { limit: MAX_TITLE_LENGTH })} />
        </View>
      )}
      <View style={[styles.editor, { backgroundColor: colors.background }]}>
        <RichTextEditor
          ref={editorRef}
          dom={WEB_VIEW_PROPS}
          colors={colors}
          fontScale={Math.min(fontScale, MAX_FONT_SCALE)}
          labels={{
            title: t('editor.titleLabel'),
            titlePlaceholder: t('untitled'),
            content: t('editor.contentLabel'),
            contentPlaceholder: t('editor.placeholder'),
          }}
          loadValues={async () => draft}
          readImageDataUrl={readImageDataUrl}
          onChange={(changes) =>
            setDraft(pageId, { ...initialDraft, ...getDraft(pageId), ...changes })
          }
          onToolbarStateChange={setToolbarState}
        />
      </View>
      {toolbarState && (
        <FormatToolbar
          state={toolbarState}
          onCommand={(command) => editorRef.current?.runCommand?.(command)}
        />
      )}
    </Screen>
  );
}

function DraftStatus() {
  const { t } = useTranslation('docs');
  const isStorageFull = useIsStorageFull();
  if (isStorageFull) return null;
  return (
    <View style={styles.status}>
      <Icon name="checkmark" size={14} color="textMuted" />
      <AppText variant="secondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('editor.draftKept')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  error: { paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
  },
});
