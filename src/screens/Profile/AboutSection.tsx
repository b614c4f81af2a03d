import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { RowGroup } from '../../components/Layout/Card';
import { LabeledSection } from '../../components/Layout/LabeledSection';
import { ListRow } from '../../components/Layout/ListRow';

export function AboutSection() {
  const navigation = useNavigation();
  return (
    <LabeledSection title="About">
      <RowGroup>
        <ListRow icon={LifeBuoy} title="Help" onPress={() => navigation.navigate('Help')} />
        <ListRow
          icon={FileText}
          title="Terms"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy Policy"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
      </RowGroup>
    </LabeledSection>
  );
}
