import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppealMap } from '../components/appeals/AppealMap';
import { AppealSheet } from '../components/appeals/AppealSheet';
import { useAppealSearch } from '../hooks/useAppealSearch';
import { listAppealsInCell } from '../utils/appealMap';

const SHEET_HEIGHT_FRACTION = 0.42;
const MAX_SHEET_HEIGHT = 330;

export function AppealsScreen(): ReactNode {
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const search = useAppealSearch();
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, Math.round(height * SHEET_HEIGHT_FRACTION));

  function openCell(cellId: string): void {
    const [appeal, ...otherAppeals] = listAppealsInCell(search.appeals, cellId);
    if (appeal && otherAppeals.length === 0) {
      navigation.navigate('Appeal', { appealId: appeal.id });
    } else {
      search.selectCell(cellId);
    }
  }

  return (
    <View style={styles.screen}>
      <AppealMap search={search} bottomInset={sheetHeight} onCellPress={openCell} />
      <AppealSheet search={search} collapsedHeight={sheetHeight} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
