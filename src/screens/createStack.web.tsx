import {createNavigatorFactory, StackRouter, useNavigationBuilder} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

function Navigator(props: Parameters<typeof useNavigationBuilder>[1]): ReactElement {
  const {state, descriptors, NavigationContent} = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      {state.routes.map(({key}, index) => (
        <View key={key} style={index === state.index ? styles.front : styles.behind}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const styles = StyleSheet.create({front: {flex: 1}, behind: {display: 'none'}});

/** The same router as on a phone. A browser shows no header, slide or gesture, whose code is a quarter of the first page. */
export const createStack = createNavigatorFactory(Navigator);
