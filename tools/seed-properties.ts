import fc from 'fast-check';

// Every run of the property tests sees the same cases.
fc.configureGlobal({ seed: 20270106 });
