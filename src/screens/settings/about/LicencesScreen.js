import { useState } from 'react';
import { SummaryList } from '../../../components/SummaryLayout';
import { AppText } from '../../../components/ui/AppText';
import { BottomSheet } from '../../../components/ui/BottomSheet';
import { CardList, Divider } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SectionLabel } from '../../../components/ui/SectionLabel';
import { formatNumber } from '../../../lib/format';
import { unwrapParagraphs } from '../../../lib/settings/unwrapParagraphs';

// scripts/buildLicences.js writes this large file. `require` defers its evaluation to first use.
const loadLicences = () => require('../../../../assets/generated/licences.json');

const getEntryKey = ({ name, detail }) => `${name} ${detail}`;

export function LicencesScreen() {
  const { texts, assets, libraries } = loadLicences();
  const [shownEntry, setShownEntry] = useState(assets[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function renderEntry(entry) {
    function showLicence() {
      setShownEntry(entry);
      setIsSheetVisible(true);
    }
    return (
      <ListRow key={entry.name} title={entry.name} subtitle={entry.detail} onPress={showLicence} />
    );
  }

  const summary = (
    <>
      <AppText color="textSecondary">
        Strumcue is built with the work of these projects. The sample songs are in the public
        domain.
      </AppText>
      <SectionLabel label="Fonts and data" />
      <CardList>{assets.map(renderEntry)}</CardList>
    </>
  );
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <SummaryList
        summary={summary}
        listLabel={<SectionLabel label="Libraries" value={formatNumber(libraries.length)} />}
        data={libraries}
        keyExtractor={getEntryKey}
        renderItem={({ item }) => renderEntry(item)}
        ItemSeparatorComponent={Divider}
      />
      <BottomSheet
        title={shownEntry.name}
        subtitle={shownEntry.detail}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {unwrapParagraphs(texts[shownEntry.textIndex]).map((paragraph, index) => (
          <AppText key={index} variant="caption" color="textSecondary" selectable>
            {paragraph}
          </AppText>
        ))}
      </BottomSheet>
    </Screen>
  );
}
