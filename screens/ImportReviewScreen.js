import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ImportFailure from '../components/import/ImportFailure';
import MultipleReview from '../components/import/MultipleReview';
import SingleReview from '../components/import/SingleReview';
import { useContainer } from '../hooks/useContainer';
import { useDraftGuard } from '../hooks/useDraftGuard';
import { createImportDrafts, getFileTitle } from '../libs/palette/createImportDrafts';

/** `params` is a result of the importer, or `{ text }` for a link that the app was opened with. */
export default function ImportReviewScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { importer } = useContainer();
  const { source, fileName, groups, error } = useMemo(
    () => (params.text === undefined ? params : importer.readText(params.text)),
    [importer, params]
  );
  const defaultName = getFileTitle(fileName) || t('import.defaultName');
  const drafts = useMemo(
    () => createImportDrafts(groups ?? [], defaultName),
    [groups, defaultName]
  );
  useDraftGuard(!error);

  if (error) return <ImportFailure source={source} fileName={fileName} error={error} />;
  if (drafts.length === 1)
    return <SingleReview draft={drafts[0]} groups={groups} fileName={fileName} />;
  return <MultipleReview drafts={drafts} groups={groups} fileName={fileName} />;
}
