// Hermes may lack Intl.PluralRules.
import 'intl-pluralrules';
