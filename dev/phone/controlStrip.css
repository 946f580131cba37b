.strip {
  display: none;
  box-sizing: border-box;
  position: relative;
  width: 420px;
  max-height: calc(100% - 32px);
  padding: 2px 20px 18px;
  overflow-y: auto;
  border: 3px solid #0b1020;
  border-radius: 12px;
  background: #fff;
  box-shadow: 4px 4px 0 #0b1020;
  color: #0b1020;
  font: 13px/20px Geologica_400Regular;
}

.framed + .strip {
  display: block;
}

.strip h2 {
  margin: 18px 0 6px;
  color: #535c74;
  font: 12px Geologica_800ExtraBold;
  letter-spacing: 1px;
  text-transform: uppercase;
}

.strip > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  margin-top: 8px;
}

.strip span,
.strip label {
  display: flex;
  gap: 3px;
  width: 96px;
}

.strip button {
  flex: auto;
  padding: 7px 8px;
  border: 2px solid;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: 13px Geologica_600SemiBold;
  cursor: pointer;
}

.strip button:hover {
  background: #eef2fb;
}

.strip button:enabled:active,
.strip button[aria-pressed='true'] {
  background: #5cdbff;
}

.strip button:disabled {
  opacity: 0.35;
  cursor: default;
}

.strip dl {
  display: grid;
  grid-template-columns: 124px 1fr;
  margin: 0;
}

.strip dt {
  color: #0060f0;
  font-family: Geologica_600SemiBold;
  user-select: all;
}

.strip dd {
  margin: 0;
  color: #535c74;
}
