import { FlatList } from 'react-native';
import { RevealingScrollView } from './RevealingScrollView';

const renderScrollView = (props) => <RevealingScrollView {...props} />;

/** A FlatList that keeps a focused field or quantity above the keyboard. */
export const List = (props) => <FlatList {...props} renderScrollComponent={renderScrollView} />;
