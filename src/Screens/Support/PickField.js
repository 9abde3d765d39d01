import { fieldFrame, Labelled } from '../../Components/Field';
import { Icon } from '../../Components/Icon';
import { Row } from '../../Components/Layout';
import { Text } from '../../Components/Text';
import { Touchable } from '../../Components/Touchable';

/** A field whose value is chosen in a sheet. */
export function PickField({
  label,
  icon,
  value,
  placeholder,
  error,
  hint,
  onPress,
}) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${value || placeholder}`}
        onPress={onPress}
        style={fieldFrame(error)}
      >
        <Row>
          <Icon name={icon} color="primary" />
          <Text color={value ? 'text' : 'secondary'} fill>
            {value || placeholder}
          </Text>
          <Icon name="chevron-down" />
        </Row>
      </Touchable>
    </Labelled>
  );
}
