<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <!--
    A NAS may use http or a private certificate authority. This file cannot express address
    ranges, so parseServerUrl.ts restricts http to the local network.
  -->
  <base-config cleartextTrafficPermitted="true">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="false">
    <domain includeSubdomains="true">googleapis.com</domain>
    <domain includeSubdomains="true">cloudfunctions.net</domain>
    <trust-anchors>
      <certificates src="system" />
    </trust-anchors>
  </domain-config>
</network-security-config>
