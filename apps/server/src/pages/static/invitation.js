/* global document, location */

// The invitation token is in the fragment, which the server never receives.
document.getElementById('open-app').hash = location.hash;
